import { createContext, useContext } from "react";
import type { DeviceServices } from "./types";

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const services = useContext(DeviceContext);
  if (!services) throw new Error("useDevice requires a DeviceContext provider");
  return services;
}
