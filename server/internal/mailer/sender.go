package mailer

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	netmail "net/mail"
	"strings"
	texttemplate "text/template"

	"github.com/riverqueue/river"
	"github.com/wneessen/go-mail"

	"tagstead/server/internal/config"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt.tmpl"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html.tmpl"))
)

var tlsOptions = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"implicit": mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// message is the content of a mail. Every field is plain text, which the HTML template escapes.
type message struct {
	Subject    string
	Paragraphs []string
	Code       string
	Sections   []section
	Footer     string
}

type section struct {
	Title string
	Lines []line
	// Remainder says how many lines are left out.
	Remainder string
}

type line struct {
	Title  string
	Detail string
}

type sender struct {
	client *mail.Client
	from   *netmail.Address
}

func newSender(settings config.SMTP) (*sender, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an address such as Tagstead <assets@example.org>: %w", err)
	}
	tlsOption, ok := tlsOptions[settings.TLS]
	if !ok {
		return nil, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, not %q", settings.TLS)
	}
	options := []mail.Option{tlsOption, mail.WithPort(settings.Port)}
	if settings.Username != "" {
		if settings.TLS == "none" {
			return nil, errors.New("SMTP_USERNAME needs SMTP_TLS starttls or implicit, so that the password is encrypted")
		}
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure the SMTP client: %w", err)
	}
	return &sender{client: client, from: from}, nil
}

// send cancels the job when the server refuses the recipient for good. Any other failure is retried.
func (s *sender) send(ctx context.Context, to recipient, content message) error {
	envelope := mail.NewMsg()
	envelope.FromMailAddress(s.from)
	envelope.ToMailAddress(&netmail.Address{Name: toSingleLine(to.DisplayName), Address: to.Email})
	envelope.Subject(toSingleLine(content.Subject))
	envelope.SetGenHeader("Auto-Submitted", "auto-generated")

	data := map[string]any{
		"Content":  content,
		"Language": to.Language,
		"Greeting": to.translate("greeting", values{"Name": to.DisplayName}),
	}
	if err := envelope.SetBodyTextTemplate(textTemplate, data); err != nil {
		return fmt.Errorf("render the text body: %w", err)
	}
	if err := envelope.AddAlternativeHTMLTemplate(htmlTemplate, data); err != nil {
		return fmt.Errorf("render the HTML body: %w", err)
	}

	err := s.client.DialAndSendWithContext(ctx, envelope)
	// An error in closing the connection must not send the mail again.
	if envelope.IsDelivered() {
		return nil
	}
	if refusal, ok := errors.AsType[*mail.SendError](err); ok && refusal.Reason == mail.ErrSMTPRcptTo && refusal.ErrorCode() >= 500 {
		return river.JobCancel(err)
	}
	return err
}

func toSingleLine(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
