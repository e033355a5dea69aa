const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const TRANSPORT = 'com.google.android.datatransport.runtime';

/** Every way in which Android could start Firebase Messaging or its telemetry uploader. */
const FIREBASE_COMPONENTS = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: [
    'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    `${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
    'com.google.firebase.components.ComponentDiscoveryService',
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
};

function withoutFirebase(config) {
  return withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [kind, names] of Object.entries(FIREBASE_COMPONENTS)) {
      application[kind] = [
        ...(application[kind] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });
}

function withoutEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** expo-notifications sets up push whether or not it is used. Local reminders need none of it. */
module.exports = function withoutPush(config) {
  return withoutFirebase(withoutEntitlement(config));
};
