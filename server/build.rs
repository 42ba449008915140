fn main() {
    // `sqlx::migrate!` embeds this directory, and cargo does not track added files by itself.
    println!("cargo:rerun-if-changed=migrations");
}
