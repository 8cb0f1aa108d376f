// The app's stores and queues on a device whose network and storage a test can break.
import type { Client } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import type { Session } from "@/lib/api/types";
import type { DeviceServices } from "@/lib/device/types";
import type { Edit } from "@/lib/interview/edits";
import { createReturnView } from "@/lib/returns/view";
import { createEnvironment, type AppEnvironment } from "@/lib/store/environment";
import { openLiveUpdates, type LiveUpdates } from "@/lib/sync/liveUpdates";
import { openAccount, type Account } from "@/lib/sync/openAccount";
import { openMessages, type Messages } from "@/lib/sync/openMessages";

import { createDevice } from "./device";

jest.mock("react-native", () => ({ AppState: { addEventListener: () => ({ remove: () => undefined }) } }));

/** With losesResponse, the next write that the server accepts gets no response, and the phone is then offline. */
type Network = "online" | "offline" | "losesResponse";

const runningPhones = new Set<Phone>();
afterEach(() => Promise.all([...runningPhones].map((phone) => phone.kill())));

export class Phone {
  readonly device = createDevice();
  network: Network = "online";
  /** The key-value storage's next writes are not persisted, as when the app is killed before they finish. */
  dropsWrites = false;
  /** Method and path, such as "get /returns". */
  requests: string[] = [];
  refusedWriteCount = 0;
  environment!: AppEnvironment;
  account!: Account;
  messages?: Messages;
  private run = { isKilled: false };
  private session!: Session;
  private socket?: LiveUpdates;

  constructor(
    private readonly apiUrl: string,
    private readonly options: { hasMessages?: boolean } = {},
  ) {}

  /** Starts the app, and resolves once its first refresh has ended. hasMessages also opens the socket. */
  async start(session = this.session) {
    this.session = session;
    this.run = { isKilled: false };
    this.dropsWrites = false;
    this.environment = createEnvironment(this.createServices(), this.apiUrl);
    this.interceptRequests(this.environment);
    await this.environment.sessionStore.getState().startSession(session, false);
    this.account = await openAccount(this.environment, session.user.id);
    runningPhones.add(this);
    this.messages = this.options.hasMessages ? await openMessages(this.environment, session.user) : undefined;
    this.messages?.liveUpdates.addListener("returnChanged", this.account.handleChange);
    await this.account.handleChange();
    return this;
  }

  /** The app sends and receives nothing more. The writes that it has started are persisted, unless dropsWrites is set. */
  async kill() {
    this.run.isKilled = true;
    runningPhones.delete(this);
    this.socket?.close();
    await Promise.all([this.account.close(), this.messages?.close()]);
  }

  async restart(session?: Session) {
    await this.kill();
    await this.start(session);
  }

  /** The socket alone, for a phone without hasMessages. */
  openSocket() {
    this.socket = openLiveUpdates(this.environment);
    return this.socket;
  }

  async reconnect() {
    this.network = "online";
    await this.account.handleChange();
  }

  /** Resolves once the attempt to send edits has ended, in whatever way. */
  async saveEdits(returnId: string, ...edits: Edit[]) {
    this.account.sync.saveEdits(returnId, edits);
    await Promise.allSettled([this.account.sync.flushEdits(returnId)]);
  }

  getView(returnId: string) {
    return createReturnView(this.account.store.getState().returnsById[returnId]);
  }

  private createServices(): DeviceServices {
    const { services } = this.device;
    const setItem = async (key: string, value: string) =>
      this.dropsWrites ? undefined : services.storage.setItem(key, value);
    return { ...services, storage: { ...services.storage, setItem } };
  }

  private interceptRequests({ client, connectionStore }: AppEnvironment) {
    const { run } = this;
    const requireNetwork = () => {
      if (!run.isKilled && this.network !== "offline") return;
      connectionStore.setState({ isOnline: false });
      throw new ApiError("unreachable", "the phone is offline");
    };
    for (const method of Object.keys(client) as (keyof Client)[]) {
      const sendRequest = client[method] as (path: string, ...rest: unknown[]) => Promise<never>;
      client[method] = async (path: string, ...rest: unknown[]) => {
        requireNetwork();
        this.requests.push(`${method} ${path}`);
        const result = await sendRequest(path, ...rest).catch((error: unknown) => {
          if (method !== "get") this.refusedWriteCount++;
          throw error;
        });
        if (method !== "get" && this.network === "losesResponse") this.network = "offline";
        requireNetwork();
        return result;
      };
    }
  }
}
