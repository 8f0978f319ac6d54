import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {createInterface} from 'node:readline';
import {chromium, type Browser} from 'playwright-core';

const PORT = process.env.PORT ?? '8082';
const PREVIEW_URL = `http://127.0.0.1:${PORT}`;

let server: ChildProcess;
let browser: Browser;

async function startServer() {
  server = spawn(process.execPath, ['dev/preview/serve.js'], {
    env: {
      ...process.env,
      PORT,
      NODE_ENV: 'development',
      JEST_WORKER_ID: undefined,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(server.stdout!)) {
    if (line.includes(PREVIEW_URL)) {
      return;
    }
  }
  throw new Error(
    `The preview server exited before it listened on PORT ${PORT}`,
  );
}

beforeAll(async () => {
  await startServer();
  const executablePath = execFileSync('which', ['chromium'], {
    encoding: 'utf8',
  }).trim();
  browser = await chromium.launch({executablePath});
});

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);

afterAll(async () => {
  server.kill();
  await browser.close();
});

/** Opens a new install and buys Lifetime. `warnings` collects the page's warnings and errors. */
export async function openPlayer(viewport = {width: 390, height: 844}) {
  const page = await browser.newPage({viewport});
  const warnings: string[] = [];
  page.on('pageerror', error => warnings.push(error.message));
  page.on('console', message => {
    if (['warning', 'error'].includes(message.type())) {
      warnings.push(message.text());
    }
  });
  const getButton = (name: string) =>
    page.getByRole('button', {name, exact: true});

  async function dragMouse(
    start: {x: number; y: number},
    offsetX: number,
    offsetY: number,
  ) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + offsetX, start.y + offsetY, {steps: 12});
    await page.mouse.up();
  }

  async function dragSlider(name: string, offsetX: number) {
    const slider = page.getByRole('slider', {name});
    await slider.scrollIntoViewIfNeeded();
    const {x, y, width, height} = (await slider.boundingBox())!;
    await dragMouse({x: x + width / 2, y: y + height / 2}, offsetX, 0);
    return slider;
  }

  await page.goto(PREVIEW_URL, {timeout: 0});
  await getButton('Buy Lifetime').click();
  await page.getByText('Pay once').waitFor({state: 'detached'});
  return {page, warnings, getButton, dragMouse, dragSlider};
}
