import { assembleSnapshot } from './assemble.ts';
import { writeSnapshot } from './snapshot-files.ts';
import { readExportedFacts } from './sources/exported.ts';
import { readPackageSources } from './sources/packages.ts';
import { readWrittenRecords } from './sources/written.ts';

const [folder] = process.argv.slice(2);
if (!folder) throw new Error('Usage: build-snapshot.ts FOLDER');
await writeSnapshot(folder, assembleSnapshot(readPackageSources(), readWrittenRecords(), readExportedFacts()));
