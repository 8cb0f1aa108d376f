import { startTestServer, type TestServer } from "../../../dev/testing/testServer";

/** Runs the in-memory stand-in server for the tests of the calling file. Its fields are set before the first test. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer("memory"));
  });
  beforeEach(() => server.setSwitches({}));
  afterAll(() => server.stop());
  return server;
}
