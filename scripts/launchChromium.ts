import { type Browser, chromium } from 'playwright-core';
import which from 'which';

/** Launches the executable named by CHROMIUM_PATH, or `chromium` from PATH. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: await which(String(process.env.CHROMIUM_PATH ?? 'chromium')),
    // Skia draws through WebGL, which needs the software renderer on a machine with no GPU.
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
  });
}
