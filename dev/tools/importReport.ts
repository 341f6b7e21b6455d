import { reportImports } from '../node/converterReport';

async function printReports(filePaths: readonly string[]): Promise<void> {
    if (filePaths.length === 0) {
        console.error('Usage: npm run -s import-report -- FILE...');
        process.exitCode = 2;
        return;
    }
    // npm runs scripts from the project's root, and names the caller's directory in INIT_CWD.
    for await (const report of reportImports(filePaths, process.env.INIT_CWD ?? '.'))
        console.log(JSON.stringify(report));
}

void printReports(process.argv.slice(2));
