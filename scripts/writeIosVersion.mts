// Copies the version in package.json to Xcode, which cannot read JSON. `npm version` runs this.
import { readFileSync, writeFileSync } from 'node:fs';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));

writeFileSync(
  'ios/Version.xcconfig',
  `// Generated from package.json by "npm version".
MARKETING_VERSION = ${version}
CURRENT_PROJECT_VERSION = ${version}
`,
);
