import { runCli } from './cli/run-cli';

const { exitCode, stdout, stderr } = runCli(process.argv.slice(2));
if (stdout !== '') console.log(stdout);
if (stderr !== '') console.error(stderr);
process.exitCode = exitCode;
