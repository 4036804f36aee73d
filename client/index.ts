import { registerRootComponent } from "expo";
import "./locales";
import { App } from "./App";
import { startData } from "./lib/DataProvider";

void startData();
registerRootComponent(App);
