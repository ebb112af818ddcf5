import ipaddr from "ipaddr.js";

/** What a per-address limit counts: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function getClientNetwork(clientAddress: string): string {
  if (!ipaddr.isValid(clientAddress)) return clientAddress;
  const address = ipaddr.process(clientAddress);
  return address instanceof ipaddr.IPv6
    ? `${address.parts.slice(0, 4).join(":")}/64`
    : String(address);
}
