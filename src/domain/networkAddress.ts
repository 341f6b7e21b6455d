const PRIVATE_ADDRESS_PATTERN = /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;
const LOOPBACK_OR_LINK_LOCAL_PATTERN = /^(127\.\d+|169\.254)\.\d+\.\d+$/;

export function isPrivateAddress(address: string): boolean {
    return PRIVATE_ADDRESS_PATTERN.test(address);
}

/** Whether a peer's IPv4 address, which can be in IPv6-mapped form, is not routed on the internet. */
export function isLocalAddress(address: string): boolean {
    const ipv4Address = address.replace(/^::ffff:/i, '');
    return isPrivateAddress(ipv4Address) || LOOPBACK_OR_LINK_LOCAL_PATTERN.test(ipv4Address);
}
