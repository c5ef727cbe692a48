<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
    <title>{{template "title" .}} · Matspot</title>
    <style>
      {{template "layout.css"}}
      {{block "style" .}}{{end}}
    </style>
  </head>
  <body>
    <header>
      <div class="logo" aria-hidden="true"><i></i><i></i><i></i><i></i></div>
      Matspot
    </header>
    <main>{{template "content" .}}</main>
  </body>
</html>
