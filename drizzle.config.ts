import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/diary/schema.ts',
  out: './src/diary/migrations',
});
