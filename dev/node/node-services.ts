import { createHash, randomUUID } from "node:crypto"
import { createDatabase, type SqlConnection } from "@/services/database"
import type { Services } from "@/services/services"
import type { TranslationEngine } from "@/services/translation-engine"
import { FakeAppState } from "../fakes/fake-app-state"
import { FakeBilling } from "../fakes/fake-billing"
import { FakeDiagnostics } from "../fakes/fake-diagnostics"
import { FakeSpeech } from "../fakes/fake-speech"
import { NodeFileStorage } from "./node-file-storage"

function rejectMissingService(name: keyof Services): () => Promise<never> {
  return () => Promise.reject(new Error(`the service "${name}" is not available under Node`))
}

/** The services of a Pro user, with real SQLite and with files in `directory`. */
export function createNodeServices(
  connection: SqlConnection,
  directory: string,
  translationEngine: TranslationEngine,
): Services {
  return {
    translationEngine,
    billing: new FakeBilling({ isOwned: true }),
    diagnostics: new FakeDiagnostics(),
    appState: new FakeAppState(),
    speech: new FakeSpeech({ utteranceDurationMs: null }),
    database: createDatabase(connection),
    fileStorage: new NodeFileStorage(directory),
    downloader: { downloadFile: rejectMissingService("downloader") },
    documentPicker: {
      pickDocuments: rejectMissingService("documentPicker"),
      describeDocument: rejectMissingService("documentPicker"),
      releaseDocument: async () => undefined,
    },
    shareSheet: { shareFile: rejectMissingService("shareSheet") },
    alerts: { showAlert: rejectMissingService("alerts") },
    Menu: ({ children }) => children,
    WebView: () => null,
    createUuid: randomUUID,
    computeSha256: async (bytes) => createHash("sha256").update(bytes).digest("hex"),
    getDeviceLanguages: () => ["en-US"],
    fontBaseUrl: null,
  }
}
