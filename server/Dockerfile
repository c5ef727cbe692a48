FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/matspot ./cmd/matspot && mkdir /output/uploads

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/matspot /matspot
COPY --from=build --chown=nonroot:nonroot /output/uploads /uploads
ENV UPLOAD_DIRECTORY=/uploads
VOLUME /uploads
EXPOSE 8080
ENTRYPOINT ["/matspot"]
