import { servePreview } from '../dev/preview-server';

void servePreview(Number(process.argv[2] ?? 0)).then(({ url }) => console.log(url));
