// Exports every sample book in both modes through the CLI, and validates the files with EPUBCheck.
import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { buildSampleEpub } from "@dev/samples/build-sample-epub"
import { SAMPLE_BOOKS } from "@dev/samples/sample-books"

/** The default is where Debian's epubcheck package installs it. */
const EPUBCHECK_JAR = process.env.EPUBCHECK_JAR ?? "/usr/share/java/epubcheck.jar"

async function checkExports(outputDirectory: string): Promise<void> {
  for (const sample of SAMPLE_BOOKS) {
    const bookPath = join(outputDirectory, "sample.epub")
    writeFileSync(bookPath, await buildSampleEpub(sample))
    const cliArguments = [bookPath, "--target", "en", "--output-directory", outputDirectory]
    execFileSync("npm", ["run", "--silent", "translate", "--", ...cliArguments])
    for (const fileName of ["translation.epub", "bilingual.epub"]) {
      const javaArguments = ["-XX:TieredStopAtLevel=1", "-jar", EPUBCHECK_JAR, "--quiet", "--failonwarnings"]
      execFileSync("java", [...javaArguments, join(outputDirectory, fileName)], { stdio: "inherit" })
      console.log(`valid: ${sample.id} ${fileName}`)
    }
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), "twinleaf-exports-"))
void checkExports(temporaryDirectory).finally(() => rmSync(temporaryDirectory, { recursive: true }))
