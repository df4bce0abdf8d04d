const LOOPBACK_HOST_PATTERN = /^(localhost|::1|\[::1\]|(::ffff:)?127(\.\d{1,3}){3})$/;

/** `host` is an IP address or a URL's hostname, in which an IPv6 address has brackets. */
export function isLoopbackHost(host: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(host);
}
