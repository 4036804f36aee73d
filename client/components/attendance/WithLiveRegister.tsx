import { createContext, use, type ReactElement, type ReactNode } from "react";
import {
  type LiveRegister,
  type RegisterRead,
  useLiveRegister,
  useSteadyRows,
} from "@/hooks/register";

const Shared = createContext<LiveRegister | null>(null);

interface Props {
  read: RegisterRead;
  children: ReactNode;
}

/** Follows this device's marks, so that a tap redraws each `Live` part and nothing around them. */
export function WithLiveRegister({ read, children }: Props): ReactElement {
  const register = useLiveRegister(read);
  return <Shared value={{ ...register, rows: useSteadyRows(register.rows) }}>{children}</Shared>;
}

export function Live({ children }: { children: (register: LiveRegister) => ReactNode }): ReactNode {
  const register = use(Shared);
  return register && children(register);
}
