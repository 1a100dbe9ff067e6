# Put POSTGRES_PASSWORD, PUBLIC_URL, SMTP_URL and MAIL_FROM in .env, and a TLS proxy in front of port 3000.
services:
  tarazu:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      DATABASE_URL: postgres://tarazu:${POSTGRES_PASSWORD:?}@postgres/tarazu
      TRUSTED_PROXIES: 1
    ports: ['127.0.0.1:3000:3000']
    volumes: ['data:/data']
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 512mb
    environment:
      POSTGRES_USER: tarazu
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username tarazu
      interval: 5s

volumes:
  data:
  postgres:
