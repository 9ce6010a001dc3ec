FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp
WORKDIR /opt/organizer
RUN npm init --yes && npm install /tmp/asset-organizer-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/organizer /opt/organizer
RUN install -d -o node -g node -m 0700 /data /keys /backups
ENV PATH=/opt/organizer/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data MASTER_KEY_FILE=/keys/master-key.json BACKUP_DIR=/backups
USER node
VOLUME ["/data", "/keys", "/backups"]
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then((answer) => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["asset-organizer"]
CMD ["serve"]
