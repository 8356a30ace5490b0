const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// The `file` domain is the documents directory. `recovery` is RECOVERY_DIRECTORY_NAME in
// src/services/device/file-storage.ts: its copies would double the plans' share of the 25 MB quota.
const RULES_BY_RESOURCE_PATH = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="."/>
    <exclude domain="file" path="recovery"/>
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="."/>
  </device-transfer>
</data-extraction-rules>
`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="." requireFlags="clientSideEncryption"/>
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer"/>
  <exclude domain="file" path="recovery"/>
</full-backup-content>
`,
  // Earlier releases have no end-to-end encryption. The include deselects the other domains, and the exclude wins.
  'xml/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="."/>
  <exclude domain="file" path="."/>
</full-backup-content>
`,
};

function writeRules(config) {
  for (const [resourcePath, rules] of Object.entries(RULES_BY_RESOURCE_PATH)) {
    const filePath = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res', resourcePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, rules);
  }
  return config;
}

function referenceRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  return config;
}

/** Includes the plans in the user's Android backup, only where that backup is end-to-end encrypted. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), referenceRules);
