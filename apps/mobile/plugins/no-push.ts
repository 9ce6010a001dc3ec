import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications asks for Apple's push service, though this app only schedules its own notifications. */
const withNoPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });

export default withNoPush;
