import { registerRootComponent } from "expo";
import "./locales";
import { App } from "./App";

registerRootComponent(App);
