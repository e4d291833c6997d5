// @ts-check
const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {import('@playwright/test').LaunchOptions} */
function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH and CHROMIUM_PATH is unset`);
  }
  return {
    executablePath,
    args: ['--disable-quic', '--font-render-hinting=none', '--enable-precise-memory-info'],
  };
}

module.exports = { getChromiumLaunchOptions };
