import { isLocalAddress } from './networkAddress';

test.each([
    ['192.168.1.20', true],
    ['172.31.0.2', true],
    ['::ffff:10.0.0.7', true],
    ['172.32.0.2', false],
    ['203.0.113.9', false],
    ['', false],
])('classifies %j', (address, isExpectedLocal) => {
    expect(isLocalAddress(address)).toBe(isExpectedLocal);
});
