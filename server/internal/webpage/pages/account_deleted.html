{{define "title"}}{{.Translate "deletion.done.title"}}{{end}}

{{define "content"}}
<h1>{{.Translate "deletion.done.title"}}</h1>
<p class="secondary">{{.Translate "deletion.done.text"}}</p>
{{end}}
