export type ArticleSection = {heading: string; paragraphs: string[]};
