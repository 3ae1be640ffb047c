import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import tokens from '../../app/src/theme/tokens.json' with { type: 'json' };

/** The folder of the fonts that every start needs. */
export const FIRST_FONTS = 'fonts/first';

async function writeManifest(webFolder: string): Promise<void> {
  const icons = await Promise.all(
    [192, 512].map(async (size) => {
      const src = `/icon-${size}.png`;
      await sharp('app/assets/icon.png').resize(size).toFile(join(webFolder, src));
      return { src, sizes: `${size}x${size}`, type: 'image/png' };
    }),
  );
  const manifest = {
    name: 'Dive Community',
    start_url: '/',
    display: 'standalone',
    background_color: tokens.light.page,
    theme_color: tokens.light.accent,
    icons,
  };
  await writeFile(join(webFolder, 'manifest.webmanifest'), JSON.stringify(manifest));
}

/** The page, all that it links to, and its fonts. */
async function shellUrls(webFolder: string): Promise<string[]> {
  const page = await readFile(join(webFolder, 'index.html'), 'utf8');
  const linked = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].flatMap((match) => match.slice(1));
  const fonts = (await readdir(join(webFolder, FIRST_FONTS))).map(
    (name) => `/${FIRST_FONTS}/${name}`,
  );
  return [...new Set(['/index.html', ...linked, ...fonts])];
}

/** Workbox downloads a file with a revision afresh, so one with a hash in its name gets none. */
async function revisionOf(webFolder: string, url: string): Promise<string | null> {
  if (/[0-9a-f]{32}/.test(url)) return null;
  return createHash('sha256')
    .update(await readFile(join(webFolder, url)))
    .digest('hex');
}

export async function writeServiceWorker(webFolder: string): Promise<void> {
  await writeManifest(webFolder);
  const shell = await Promise.all(
    (await shellUrls(webFolder)).map(async (url) => ({
      url,
      revision: await revisionOf(webFolder, url),
    })),
  );
  await build({
    entryPoints: ['app/src/service-worker.ts'],
    outdir: webFolder,
    bundle: true,
    minify: true,
    define: { APP_SHELL: JSON.stringify(shell), 'process.env.NODE_ENV': '"production"' },
  });
}
