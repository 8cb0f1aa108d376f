/* global __dirname */
// From Android 12, allowBackup=false stops cloud backups but not the transfer to a new phone.
const { cp } = require("node:fs/promises");
const { join } = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";

async function copyRules(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await cp(join(__dirname, `${RULES_NAME}.xml`), join(resourceDirectory, "xml", `${RULES_NAME}.xml`));
  return config;
}

function referToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
  return config;
}

module.exports = (config) => withAndroidManifest(withDangerousMod(config, ["android", copyRules]), referToRules);
