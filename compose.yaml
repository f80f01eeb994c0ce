services:
  shelf:
    build: .
    restart: unless-stopped
    ports: ["127.0.0.1:3000:3000"]
    volumes: ["media:/data"]
    depends_on:
      postgres: { condition: service_healthy }
    environment:
      DATABASE_URL: postgres://shelf:${POSTGRES_PASSWORD:?set it, in letters and digits}@postgres/shelf
      PUBLIC_URL:
      TRUSTED_PROXIES:
      TMDB_TOKEN:
      SMTP_URL:
      MAIL_FROM:
      CONTACT_EMAIL:
      BILLING:
      INSIGHTS_MODEL_URL:
      BACKUPS_KEPT:
      LOG_LEVEL:

  postgres:
    image: postgres:15
    restart: unless-stopped
    volumes: ["database:/var/lib/postgresql/data"]
    environment:
      POSTGRES_USER: shelf
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username shelf
      interval: 5s

volumes:
  media:
  database:
