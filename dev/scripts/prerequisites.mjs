import which from 'which';

const PROGRAMS = {
  java: { commands: ['java'], hint: 'Install Java 17 or later.' },
  firebase: { commands: ['firebase'], hint: 'Run `npm install --global firebase-tools@14`.' },
  chromium: {
    commands: [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'],
    hint: 'Install Chromium, or set CHROMIUM_PATH to its executable.',
  },
};

/** An error that the developer can fix, reported as one line with no stack trace. */
export class SetupError extends Error {}

/** Returns the absolute path of `programName`, a key of PROGRAMS. */
export function findProgram(programName) {
  const { commands, hint } = PROGRAMS[programName];
  const programPath = commands
    .map((command) => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath) throw new SetupError(`${programName} was not found on PATH. ${hint}`);
  return programPath;
}
