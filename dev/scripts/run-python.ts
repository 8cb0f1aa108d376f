// Runs the server's Python in the server directory with the given arguments.
import { spawn } from "node:child_process";

import { getPython, SERVER_DIRECTORY } from "./python";

const python = getPython();
const child = spawn(python.path, process.argv.slice(2), { cwd: SERVER_DIRECTORY, env: python.env, stdio: "inherit" });
process.on("SIGTERM", () => child.kill("SIGTERM"));
// A terminal sends SIGINT to the child too. Wait for it to finish.
process.on("SIGINT", () => undefined);
child.on("exit", (code) => process.exit(code ?? 1));
