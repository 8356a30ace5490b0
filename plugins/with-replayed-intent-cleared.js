const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_INTENT_DATA = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

/**
 * Android repeats a task's first intent when it recreates the activity, from Recents or after a change of font size.
 * Clearing its URL before `super.onCreate`, where expo-linking records it, keeps an old file from opening again.
 */
module.exports = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: CLEAR_INTENT_DATA,
      tag: 'replayed-intent',
      anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return modConfig;
  });
