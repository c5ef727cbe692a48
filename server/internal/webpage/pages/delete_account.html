{{define "title"}}{{.Translate "deletion.title"}}{{end}}

{{define "content"}}
<h1>{{.Translate "deletion.title"}}</h1>
<p class="secondary">{{.Translate "deletion.introduction"}}</p>
<form method="post" action="delete-account">
  <label>
    {{.Translate "deletion.email_label"}}
    <input name="email" type="email" value="{{.Data.Email}}" autocomplete="email" maxlength="254" required />
  </label>
  {{with .Data.ErrorMessageID}}<p class="error" role="alert">{{$.Translate .}}</p>{{end}}
  <button class="button">{{.Translate "deletion.request_code"}}</button>
</form>
<section class="card">
  <h2>{{.Translate "deletion.erased.title"}}</h2>
  <p class="secondary">{{.Translate "deletion.erased.text"}}</p>
</section>
<section class="card">
  <h2>{{.Translate "deletion.retained.title"}}</h2>
  <p class="secondary">{{.Translate "deletion.retained.text"}}</p>
</section>
{{end}}
