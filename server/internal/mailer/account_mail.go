package mailer

import (
	"context"

	"tagstead/server/internal/accounts"
	"tagstead/server/internal/outbox"
)

func (m *mailer) sendOneTimeCode(ctx context.Context, job outbox.OneTimeCodeMail) error {
	code, err := m.Accounts.DecryptOneTimeCode(ctx, job)
	if err != nil {
		return err
	}
	return m.sendCode(ctx, code)
}

func (m *mailer) sendPasswordReset(ctx context.Context, job outbox.PasswordResetMail) error {
	code, err := m.Accounts.IssueResetCode(ctx, job.Email)
	if err != nil {
		return err
	}
	return m.sendCode(ctx, code)
}

// sendCode words the mail as an invitation until the account has a password, and as a reset afterwards.
func (m *mailer) sendCode(ctx context.Context, code accounts.OneTimeCode) error {
	to, err := m.loadRecipient(ctx, code.OrgID, code.UserID)
	if err != nil {
		return err
	}
	keyPrefix := "invitation."
	if to.HasPassword {
		keyPrefix = "reset."
	}
	placeholders := values{
		"Organisation": to.OrganisationName,
		"Email":        to.Email,
		"URL":          m.Config.PublicURL,
		"Day":          to.formatDay(code.ExpiresAt),
		"Time":         to.formatTime(code.ExpiresAt),
	}
	paragraphs := []string{to.translate(keyPrefix+"introduction", placeholders)}
	if m.Config.PublicURL != "" {
		paragraphs = append(paragraphs, to.translate("code.server", placeholders))
	}
	return m.sender.send(ctx, to, message{
		Subject:    to.translate(keyPrefix+"subject", placeholders),
		Paragraphs: append(paragraphs, to.translate(keyPrefix+"instructions", placeholders)),
		Code:       code.Text,
		Footer:     to.translate("code.footer", placeholders),
	})
}
