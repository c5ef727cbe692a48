{{define "title"}}{{.Translate "deletion.confirm.title"}}{{end}}

{{define "content"}}
<h1>{{.Translate "deletion.confirm.title"}}</h1>
<p class="secondary">{{.Translate "deletion.confirm.text"}}</p>
<form method="post" action="confirm-account-deletion">
  <input name="email" type="hidden" value="{{.Data.Email}}" />
  <label>
    {{.Translate "deletion.confirm.code_label"}}
    <input name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20" required autofocus />
  </label>
  {{with .Data.ErrorMessageID}}<p class="error" role="alert">{{$.Translate .}}</p>{{end}}
  <button class="button danger">{{.Translate "deletion.confirm.submit"}}</button>
</form>
<a class="button link" href="delete-account">{{.Translate "deletion.confirm.restart"}}</a>
{{end}}
