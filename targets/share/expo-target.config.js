const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
    type: 'share',
    name: 'InkleafShare',
    displayName: name,
    bundleIdentifier: '.share',
    deploymentTarget: ios.deploymentTarget,
    frameworks: ['SwiftUI', 'UniformTypeIdentifiers'],
    entitlements: { [APP_GROUPS_KEY]: ios.entitlements[APP_GROUPS_KEY] },
});
