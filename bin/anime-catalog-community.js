#!/usr/bin/env node
import { onSupportedNode } from './node-version.js';

await onSupportedNode(() => import(new URL('../dist/server/cli.js', import.meta.url).href));
