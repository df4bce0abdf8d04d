import { BlockList, isIPv6 } from "node:net";

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet("127.0.0.0", 8);
loopbackAddresses.addAddress("::1", "ipv6");

/** `host` is an IP address or a URL's hostname, in which an IPv6 address has brackets. */
export function isLoopbackHost(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "");
  return address === "localhost" || loopbackAddresses.check(address, isIPv6(address) ? "ipv6" : "ipv4");
}
