import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the entitlement that expo-widgets adds even with push off. List it before expo-widgets:
 * the mod that is registered first runs last.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (modConfig) => {
        delete modConfig.modResults['aps-environment'];
        return modConfig;
    });

export default withoutPushEntitlement;
