{{define "title"}}{{.Translate "join.title"}}{{end}}

{{define "style"}}
.invitation {
  justify-items: center;
  padding: 24px 16px;
}

.code {
  font-size: clamp(1.5rem, 9vw, 2.5rem);
  font-weight: 700;
  letter-spacing: 0.06em;
  user-select: all;
}

.qr-code {
  width: min(100%, 240px);
  margin-top: 12px;
  border-radius: 12px;
  image-rendering: pixelated;
}

ol {
  display: grid;
  gap: 4px;
  padding-left: 24px;
}

@media print {
  .qr-code {
    width: 90mm;
  }
}
{{end}}

{{define "content"}}
{{if .Data.Code}}
<h1>{{.Translate "join.title"}}</h1>
<p class="secondary">{{.Translate "join.introduction"}}</p>
<a class="button" href="matspot://join/{{.Data.Code}}">{{.Translate "join.open_app"}}</a>
<section class="card invitation">
  <h2 class="secondary">{{.Translate "join.code_label"}}</h2>
  <p class="code">{{.Data.FormattedCode}}</p>
  <img class="qr-code" src="data:image/png;base64,{{.Data.QRCodeBase64}}" alt="{{.Translate "join.qr_code"}}" />
</section>
<h2>{{.Translate "join.steps.title"}}</h2>
<ol class="secondary">
  <li>{{.Translate "join.steps.install"}}</li>
  <li>{{.Translate "join.steps.enter_code"}}</li>
</ol>
{{else}}
<h1>{{.Translate "join.malformed.title"}}</h1>
<p class="secondary">{{.Translate "join.malformed.text"}}</p>
{{end}}
{{end}}
