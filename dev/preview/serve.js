const Metro = require('metro');

const HOST = '127.0.0.1';

async function servePreview() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  await Metro.runServer(config, {host: HOST, watch: true});
  console.log(
    `Lullbeat preview: http://${HOST}:${config.server.port} (the first load takes about a minute)`,
  );
}

servePreview();
