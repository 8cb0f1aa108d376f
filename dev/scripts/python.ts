import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

export const ROOT_DIRECTORY = join(__dirname, "..", "..");
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, "server");

const PYTHON_PATH = join(SERVER_DIRECTORY, ".venv", process.platform === "win32" ? "Scripts/python.exe" : "bin/python");

/** The server's interpreter and an environment in which it finds the package in dev/server. */
export function getPython(): { path: string; env: NodeJS.ProcessEnv } {
  if (!existsSync(PYTHON_PATH) || spawnSync(PYTHON_PATH, ["-c", "import erstatto, apiflask"]).status !== 0) {
    console.error("The server's Python packages are missing. Run: poetry -C server install");
    process.exit(1);
  }
  return { path: PYTHON_PATH, env: { ...process.env, PYTHONPATH: join(ROOT_DIRECTORY, "dev", "server") } };
}
