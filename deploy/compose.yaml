# Put DOMAIN, SMTP_URL, ALLOWED_SIGN_UPS and any other settings in a file called .env beside this one.
services:
  organizer:
    build: ..
    restart: unless-stopped
    init: true
    stop_grace_period: 1m
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Only Caddy can reach this container.
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data
      - keys:/keys
      - backups:/backups

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to organizer:3000
    ports:
      - 80:80
      - 443:443
    volumes:
      - certificates:/data

volumes:
  data:
  keys:
  backups:
  certificates:
