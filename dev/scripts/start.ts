// Starts the development API and one Expo project: `start.ts phone` or `start.ts preview`.
import { spawn, type ChildProcess } from "node:child_process";
import { join } from "node:path";

import { lanNetworkSync } from "lan-network";

import { getPython, ROOT_DIRECTORY, SERVER_DIRECTORY } from "./python";

const [target, ...expoArguments] = process.argv.slice(2);
const isPhone = target === "phone";
const apiUrl = `http://${isPhone ? lanNetworkSync().address : "127.0.0.1"}:${process.env.PORT ?? 8000}`;
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.forEach((child) => child.kill("SIGTERM"));
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", (code) => {
    process.exitCode ||= code ?? 0;
    stopChildren();
  });
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);

const python = getPython();
const api = spawn(python.path, ["-m", "erstatto_dev.serve", "--host", isPhone ? "0.0.0.0" : "127.0.0.1"], {
  cwd: SERVER_DIRECTORY,
  env: { ...python.env, PUBLIC_URL: apiUrl },
  stdio: ["ignore", "pipe", "inherit"],
});
superviseChild(api);

// The API prints its first line once it listens. If it fails instead, Expo is not started, so the error is the last output.
api.stdout.once("data", () => {
  console.log(`API: ${apiUrl}\nTest logins: dev/test-logins.json`);
  // Expo would take PORT for its own server.
  const env = { ...process.env, PORT: undefined, EXPO_PUBLIC_API_URL: apiUrl };
  const expoPath = require.resolve("expo/bin/cli");
  superviseChild(
    spawn(process.execPath, [expoPath, "start", ...(isPhone ? [] : ["--web", "--localhost"]), ...expoArguments], {
      cwd: join(ROOT_DIRECTORY, isPhone ? "mobile" : "dev/preview"),
      env,
      stdio: "inherit",
    }),
  );
});
