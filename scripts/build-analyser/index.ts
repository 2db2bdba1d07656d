import { buildAnalyser } from './build-analyser';

void buildAnalyser().then((file) => console.log(`Built ${file}`));
