export { editorialFeature } from './routes.ts';
export { publicArticles } from './queries.ts';
