use anyhow::{anyhow, ensure};
use chrono_tz::Tz;
use clap::{Args, Subcommand};
use heck::ToKebabCase;

use crate::database::Origin;
use crate::error::ApiError;
use crate::invitations::{self, LinkChannel};
use crate::members::Role;
use crate::people::{self, PersonInput, PersonStatus, Position, Roster};
use crate::state::AppState;
use crate::workspaces::commands::{NewWorkspace, create_workspace};
use crate::workspaces::{self, Workspace};

#[derive(Subcommand)]
pub enum WorkspaceCommand {
    /// Create a workspace, and print its first admin's invitation link.
    Create(CreateArguments),
    /// Print a new invitation link for an admin, as when the first one expired.
    InviteAdmin {
        /// The domain of the workspace.
        #[arg(long)]
        domain: String,
        /// The address of a person who is not a member yet.
        #[arg(long)]
        admin_email: String,
    },
}

#[derive(Args)]
pub struct CreateArguments {
    /// What people type at sign-in, such as acme.example.
    #[arg(long)]
    domain: String,
    /// The organisation's name.
    #[arg(long)]
    name: String,
    /// The first admin's address.
    #[arg(long)]
    admin_email: String,
    /// IANA name.
    #[arg(long, default_value = "UTC")]
    time_zone: Tz,
    /// ISO 4217 code.
    #[arg(long, default_value = "USD")]
    currency: String,
    /// A label of your choice.
    #[arg(long, default_value = "Self-hosted")]
    plan: String,
}

impl WorkspaceCommand {
    /// Writes only the link to standard output.
    pub async fn run(self, state: &AppState) -> anyhow::Result<()> {
        match self {
            Self::Create(arguments) => {
                let CreateArguments { domain, name, admin_email, time_zone, currency, plan } =
                    arguments;
                let admin = build_admin_input(&admin_email)?;
                let input = NewWorkspace { domain, name, plan, time_zone, currency };
                let workspace = create_workspace(state, input).await.map_err(name_flags)?;
                invite_admin(state, &workspace, admin).await
            }
            Self::InviteAdmin { domain, admin_email } => {
                let mut reader = state.database.acquire_reader().await?;
                let workspace = workspaces::get_workspace_by_domain(&mut reader, &domain).await?;
                drop(reader);
                invite_admin(state, &workspace, build_admin_input(&admin_email)?).await
            }
        }
    }
}

/// The email stands in for the name, which the admin gives when accepting.
fn build_admin_input(email: &str) -> anyhow::Result<PersonInput> {
    let input = PersonInput::new(email, email, Position::new(Role::Admin, "", ""));
    ensure!(
        input.list_field_errors().is_empty(),
        "--admin-email {email:?} is not an email address"
    );
    Ok(input)
}

async fn invite_admin(
    state: &AppState,
    workspace: &Workspace,
    admin: PersonInput,
) -> anyhow::Result<()> {
    let origin = Origin::system(workspace.id);
    let roster = Roster::load(&mut *state.database.acquire_reader().await?, workspace.id).await?;
    let earlier = roster.find_person(&admin.email);
    if let Some(invitee) = earlier.filter(|person| person.status == PersonStatus::Invited) {
        invitations::revoke_invitation(state, origin, invitee.id).await?;
    }
    let id = people::invite_person(state, origin, admin).await?;

    let mut reader = state.database.acquire_reader().await?;
    let invitation = invitations::get_invitation(&mut reader, workspace.id, id).await?;
    eprintln!(
        "{} becomes an admin of {} with this link. It works once, until {}:",
        invitation.email, workspace.domain, invitation.expires_at
    );
    println!("{}", invitations::build_link(state, &invitation, LinkChannel::Copied)?);
    Ok(())
}

fn name_flags(error: ApiError) -> anyhow::Error {
    match error.0.field_errors.first_key_value() {
        Some((field, message)) => anyhow!("invalid --{}: {message}", field.to_kebab_case()),
        None => error.into(),
    }
}
