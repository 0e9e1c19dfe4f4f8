from apiflask import APIBlueprint

from haulpost.schemas.news import ArticlePage, ArticleQuery, NewsSourcePage
from haulpost.services.news import articles, sources

blueprint = APIBlueprint("news", __name__)


@blueprint.get("/articles")
@blueprint.input(ArticleQuery, location="query")
@blueprint.output(ArticlePage)
def list_articles(query_data: ArticleQuery) -> ArticlePage:
    return articles.list_articles(query_data)


@blueprint.get("/news-sources")
@blueprint.output(NewsSourcePage)
def list_news_sources() -> NewsSourcePage:
    return sources.list_active_sources()
