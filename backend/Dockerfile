FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir "poetry>=2.2,<3"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-interaction --compile

# Not the slim image: the osmium wheel links against libexpat, which that image lacks.
FROM python:3.11
# An empty named volume takes the owner of the directory that it is mounted on.
RUN useradd --system haulpost && install -d -o haulpost /var/lib/haulpost/media /routing
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY gunicorn.conf.py wsgi.py ./
COPY migrations migrations
COPY haulpost haulpost
ENV PATH=/app/.venv/bin:$PATH HOST=0.0.0.0 PYTHONUNBUFFERED=1
USER haulpost
EXPOSE 8000
CMD ["gunicorn", "wsgi:app"]
