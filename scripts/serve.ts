import { serveSite } from './staticSite';

void serveSite('dist', Number(process.env.PORT ?? 8090)).then(({ url }) => console.log(`Serving dist/ at ${url}`));
