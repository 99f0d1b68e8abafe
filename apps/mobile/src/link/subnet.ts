const PRIVATE_IP_PATTERN = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
const IPHONE_HOTSPOT_PREFIX = '172.20.10';

function listHosts(prefix: string, firstHost: number, lastHost: number): string[] {
  const length = lastHost - firstHost + 1;
  return Array.from({ length }, (_, index) => `${prefix}.${firstHost + index}`);
}

/**
 * The addresses to probe when broadcast finds nothing. `lanIp` is null when the default route is
 * not a LAN: the phone may then be the hotspot, and a carrier's subnet must not be probed.
 */
export function listSubnetIps(lanIp: string | null): string[] {
  if (lanIp === null) {
    return listHosts(IPHONE_HOTSPOT_PREFIX, 2, 14);
  }
  if (!PRIVATE_IP_PATTERN.test(lanIp)) {
    return [];
  }
  // The system reports no netmask, so assume /24.
  const prefix = lanIp.slice(0, lanIp.lastIndexOf('.'));
  return listHosts(prefix, 1, 254).filter((ip) => ip !== lanIp);
}
