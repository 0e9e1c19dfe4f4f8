# A single-host deployment. docs/deployment.md has the steps; settings go in .env.
x-backend: &backend
  build: backend
  restart: unless-stopped
  # Longer than gunicorn's graceful timeout and a task's longest outside call.
  stop_grace_period: 30s
  env_file: .env
  environment:
    DATABASE_URL: postgresql://haulpost@database/haulpost
    # Not in the URL, where its special characters would need escaping.
    PGPASSWORD: ${POSTGRES_PASSWORD:?}
    MEDIA_STORAGE_URL: /var/lib/haulpost/media
    REDIS_URL: redis://redis
    VALHALLA_URL: http://valhalla:8002
    WEB_CONCURRENCY: ${WEB_CONCURRENCY:-4}
    TRUSTED_PROXY_COUNT: ${TRUSTED_PROXY_COUNT:-1}
  volumes:
    - media:/var/lib/haulpost/media
    - routing:/routing
  depends_on:
    database:
      condition: service_healthy
    redis:
      condition: service_started

services:
  api:
    <<: *backend
    # Only a reverse proxy on this host, which ends TLS, can reach the API.
    ports: ["127.0.0.1:8000:8000"]
  worker:
    <<: *backend
    command: flask worker
  database:
    image: postgis/postgis:15-3.5
    command: postgres -c max_connections=200 -c log_error_verbosity=terse
    restart: unless-stopped
    environment:
      POSTGRES_USER: haulpost
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # Parallel queries and index builds outgrow the default of 64 MB.
    shm_size: 1gb
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username haulpost
      interval: 5s
      retries: 20
  redis:
    image: redis:7
    restart: unless-stopped
    command: redis-server --save ""
  valhalla:
    image: ghcr.io/valhalla/valhalla:3.9.2
    restart: unless-stopped
    command: valhalla_service /routing/valhalla.json 4
    volumes: ["routing:/routing"]

volumes:
  database:
  media:
  routing:
