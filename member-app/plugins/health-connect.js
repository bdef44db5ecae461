// Health Connect's permission screen links to an activity that must show the privacy policy. The
// library's own plugin points it at the main activity, which opens Home.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const PACKAGE = 'fitness.booking.privacy';
const ACTIVITY = `${PACKAGE}.PrivacyPolicyActivity`;

const kotlin = (url) => `package ${PACKAGE}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class PrivacyPolicyActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    runCatching { startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${url}"))) }
    finish()
  }
}
`;

const named = (name) => ({ $: { 'android:name': name } });

/** Android 13 and earlier start this. */
const activity = {
  $: {
    'android:name': ACTIVITY,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [{ action: [named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] }],
};

/** Android 14 and later start this. */
const alias = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [named('android.intent.action.VIEW_PERMISSION_USAGE')],
      category: [named('android.intent.category.HEALTH_PERMISSIONS')],
    },
  ],
};

/** Prebuild can run again over its own output. */
function replaceIn(entries = [], entry) {
  return [...entries.filter(({ $ }) => $['android:name'] !== entry.$['android:name']), entry];
}

function declareActivity(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.activity = replaceIn(application.activity, activity);
  application['activity-alias'] = replaceIn(application['activity-alias'], alias);
  return config;
}

module.exports = (config, { privacyUrl }) =>
  withDangerousMod(withAndroidManifest(config, declareActivity), [
    'android',
    async (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const folder = path.join(sources, ...PACKAGE.split('.'));
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'PrivacyPolicyActivity.kt'), kotlin(privacyUrl));
      return mod;
    },
  ]);
