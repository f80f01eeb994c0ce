FROM node:20-bookworm-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
WORKDIR /app
RUN --mount=from=package,source=/tmp,target=/package \
    npm install /package/shelf-*.tgz && npm cache clean --force && install -d -o node -m 700 /data
ENV HOST=0.0.0.0 PORT=3000 DATA_PATH=/data PATH=/app/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=30s \
    CMD node -e "fetch('http://127.0.0.1:' + process.env.PORT + '/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"
CMD ["shelf"]
