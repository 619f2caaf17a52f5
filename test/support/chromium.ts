import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map(command => which.sync(command, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-quic', '--disable-gpu'] };
}
