import type { DeviceAdapters, SavedServer } from '../adapters/types';
import { i18n } from '../i18n';
import { linkOpened, pushTapped } from '../reducers/links';
import { showErrorToast, showSuccessToast } from '../utils/feedback';
import { isAppLink, parseAppLink, type ServerLink } from '../utils/serverLinks';
import { getHost } from '../utils/urls';
import {
  type Connection,
  copyLanguage,
  deleteConnection,
  isSignedIn,
  NO_SERVER_URL,
  openConnection,
  startRevocation,
  waitUntilRestored,
} from './connection';
import { findPushConnection } from './pushRouting';
import {
  buildSavedServer,
  loadServerList,
  type PendingRevocation,
  writeServerList,
} from './serverList';

const REVOCATION_TIMEOUT_MS = 14 * 24 * 60 * 60 * 1000;

type RegistryState = {
  /** One for each saved server. Each delivers its outbox, whether or not it is on screen. */
  connections: Connection[];
  /** The one on screen. Null until the stored state is restored. */
  activeConnection: Connection | null;
  /** A link to a server that the user has not accepted yet. */
  pendingLink: ServerLink | null;
};

/** Holds the saved servers, and routes each link and tapped push to the one that it belongs to. */
export class ServerRegistry {
  private state: RegistryState = { connections: [], activeConnection: null, pendingLink: null };
  private readonly listeners = new Set<() => void>();
  private readonly pendingRevocations = new Set<PendingRevocation>();
  private cleanups: (() => void)[] = [];

  constructor(private readonly device: DeviceAdapters) {}

  getState = (): RegistryState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async start(): Promise<void> {
    const { servers, activeApiUrl, pendingRevocations = [] } = await loadServerList(this.device);
    const connections = servers.map((server) => this.connectServer(server));
    this.updateState({ connections });
    const activeConnection =
      this.findConnection(activeApiUrl) ?? this.connectServer(buildSavedServer(NO_SERVER_URL));
    await Promise.all([activeConnection, ...connections].map(waitUntilRestored));
    // This can reload the app, so it precedes the subscriptions, which consume the launch link.
    await activeConnection.store.applyStoredLanguage();

    this.updateState({ activeConnection });
    for (const revocation of pendingRevocations) void this.runRevocation(revocation);
    this.cleanups.push(
      this.device.subscribeToLinks((url) => this.routeAppLink(url)),
      this.device.push.subscribeToTaps((data) => this.routePushTap(data)),
    );
  }

  stop(): void {
    for (const cleanUp of this.cleanups) cleanUp();
    this.cleanups = [];
  }

  /** Switches to the link's server, or asks the user first if that server is not saved. */
  openLink(link: ServerLink): void {
    const connection = this.findConnection(link.apiUrl);
    if (!connection) return this.updateState({ pendingLink: link });
    this.activateConnection(connection);
    if (link.target) connection.store.dispatch(linkOpened(link.target));
  }

  async acceptLink(link: ServerLink): Promise<void> {
    const connection = this.connectServer(buildSavedServer(link.apiUrl));
    await waitUntilRestored(connection);
    this.updateState({ connections: [...this.state.connections, connection] });
    this.openLink(link);
  }

  dismissLink(): void {
    this.updateState({ pendingLink: null });
  }

  async removeConnection(connection: Connection): Promise<void> {
    const connections = this.state.connections.filter((other) => other !== connection);
    this.updateState({ connections });
    await deleteConnection(connection);
    const deadlineMs = Date.now() + REVOCATION_TIMEOUT_MS;
    void this.runRevocation({ server: connection.server, deadlineMs });
    await this.saveServerList();
  }

  private async runRevocation(revocation: PendingRevocation): Promise<void> {
    this.pendingRevocations.add(revocation);
    const task = startRevocation(this.device, revocation);
    this.cleanups.push(() => task.cancel());
    await task.toPromise();
    if (task.isCancelled()) return;
    this.pendingRevocations.delete(revocation);
    await this.saveServerList();
  }

  private updateState(changes: Partial<RegistryState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  private saveServerList(): Promise<void> {
    const { connections, activeConnection } = this.state;
    return writeServerList({
      servers: connections.map(({ server }) => server),
      activeApiUrl: activeConnection?.server.apiUrl ?? null,
      pendingRevocations: [...this.pendingRevocations],
    });
  }

  private findConnection(apiUrl: string | null): Connection | undefined {
    return this.state.connections.find(({ server }) => server.apiUrl === apiUrl);
  }

  private connectServer(server: SavedServer): Connection {
    const push = { ...this.device.push, unregisterDevice: () => this.unregisterUnusedDevice() };
    const connection = openConnection({ ...this.device, push }, server);
    this.cleanups.push(connection.stopSagas);
    return connection;
  }

  /** The phone has one push token, which every signed-in server uses. */
  private async unregisterUnusedDevice(): Promise<void> {
    await Promise.all(this.state.connections.map(waitUntilRestored));
    if (!this.state.connections.some(isSignedIn)) await this.device.push.unregisterDevice();
  }

  private activateConnection(connection: Connection): void {
    const previousConnection = this.state.activeConnection;
    this.updateState({ activeConnection: connection, pendingLink: null });
    if (!previousConnection || previousConnection === connection) return;

    copyLanguage(previousConnection, connection);
    void this.saveServerList();
    if (isSignedIn(connection)) {
      showSuccessToast(i18n.t('servers.switched', { host: getHost(connection.server.apiUrl) }));
    }
  }

  private routeAppLink(url: string): void {
    const link = parseAppLink(url, this.device);
    if (link) this.openLink(link);
    else if (isAppLink(url)) showErrorToast(i18n.t('servers.invalidLink'));
  }

  private routePushTap(data: unknown): void {
    const connection = findPushConnection(this.state.connections, data);
    if (!connection) return;
    this.activateConnection(connection);
    connection.store.dispatch(pushTapped({ data }));
  }
}
